import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { deleteIfExists } from './deleteIfExists';
import { withTimeout } from './nativeCall';

const PRINT_TIMEOUT_MS = 30_000;
const MARGIN_PT = 36;
const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
// The regions whose paper size is US Letter in the Unicode CLDR.
const LETTER_LOCALE_PATTERN = /[-_](BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

function getPaperSizePt() {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return LETTER_LOCALE_PATTERN.test(locale) ? LETTER_SIZE_PT : A4_SIZE_PT;
}

/** expo-print never deletes its output, which an interrupted or timed-out call leaves behind. */
export function deletePrintDirectory(): void {
  deleteIfExists(new Directory(Paths.cache, 'Print'));
}

export async function printPdf(html: string, destination: File): Promise<void> {
  try {
    const printing = printToFileAsync({
      html,
      ...getPaperSizePt(),
      // iOS only; on Android the HTML sets @page margins.
      margins: { top: MARGIN_PT, right: MARGIN_PT, bottom: MARGIN_PT, left: MARGIN_PT },
      // Android only; keeps the system font scale out of the layout.
      textZoom: 100,
    });
    const { uri } = await withTimeout('printToFileAsync', printing, PRINT_TIMEOUT_MS);
    await new File(uri).move(destination);
  } finally {
    deletePrintDirectory();
  }
}
