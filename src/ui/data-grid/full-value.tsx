import { useState, type ReactNode } from 'react';

import { formatNumber } from '@/domain/format';

import { CodeBox } from '../code-block';
import { Row } from '../layout';
import { Text } from '../text';
import { CapsuleButton } from '../capsule-button';
import { CellValue } from './cell-value';

// A native text view lays out all of its text on the main thread.
const PAGE_LENGTH = 10_000;

/** A cell's whole value, for a sheet. A long value is revealed in parts. */
export function FullValue({ value }: { value: string | null }): ReactNode {
  const [visibleLength, setVisibleLength] = useState(PAGE_LENGTH);
  if (!value) {
    return (
      <CodeBox>
        <Row>
          <CellValue value={value} />
        </Row>
      </CodeBox>
    );
  }
  const hiddenLength = value.length - visibleLength;
  return (
    <CodeBox>
      <Text variant="code" selectable>
        {value.slice(0, visibleLength)}
      </Text>
      {hiddenLength > 0 && (
        <CapsuleButton
          variant="link"
          label={`Show more (${formatNumber(hiddenLength)} characters left)`}
          onPress={() => setVisibleLength(visibleLength + PAGE_LENGTH)}
        />
      )}
    </CodeBox>
  );
}
