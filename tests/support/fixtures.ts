import { readFileSync } from 'node:fs';
import path from 'node:path';

export function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, '..', 'fixtures', fileName), 'utf8');
}
