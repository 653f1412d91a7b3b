import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';

import type { RowsResult } from '@/database/user-sql/sql-result';
import { getFailure, type Failure } from '@/domain/failure';
import { sanitizeFileName } from '@/domain/file-name';
import { formatCount } from '@/domain/format';
import { useServices } from '@/services-context';
import { MenuSheet } from '@/ui/menu-sheet';
import { useCopyText } from '@/ui/use-copy-text';

import { formatDelimitedText, formatJson } from './export-rows';

type ExportMenuProps = {
  result: RowsResult;
  projectName: string;
  onFailure: (failure: Failure) => void;
  onClose: () => void;
};

export function ExportMenu({ result, projectName, onFailure, onClose }: ExportMenuProps): ReactNode {
  const { sharing } = useServices();
  const copyText = useCopyText();
  const countText = formatCount(result.rows.length, 'row');

  function shareFile(extension: string, mimeType: string, content: string): void {
    const fileName = sanitizeFileName(`${projectName}-result.${extension}`);
    sharing.shareTextFile({ fileName, mimeType, content }).catch((error) => onFailure(getFailure(error)));
  }

  return (
    <MenuSheet
      title="Export result"
      subtitle={
        result.cap === null ? `${countText} from ${projectName}` : `Only the ${countText} shown, from ${projectName}`
      }
      onClose={onClose}
      items={[
        { title: 'Copy rows', icon: Copy, onPress: () => void copyText(formatDelimitedText(result, '\t')) },
        {
          title: 'Share as CSV',
          icon: FileSpreadsheet,
          onPress: () => shareFile('csv', 'text/csv', formatDelimitedText(result, ',')),
        },
        {
          title: 'Share as JSON',
          icon: Braces,
          onPress: () => shareFile('json', 'application/json', formatJson(result)),
        },
      ]}
    />
  );
}
