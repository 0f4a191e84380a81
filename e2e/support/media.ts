import { join } from 'node:path';
import type { Locator } from '@playwright/test';

const SAMPLE_MEDIA_DIRECTORY = join(__dirname, '../../server/dev/sample_media');

export function getSampleMediaPath(fileName: string): string {
  return join(SAMPLE_MEDIA_DIRECTORY, fileName);
}

/** Presses a control that opens the photo picker, and chooses files of the sample media. */
export async function pickSampleMedia(control: Locator, ...fileNames: string[]): Promise<void> {
  const fileChooser = control.page().waitForEvent('filechooser');
  await control.click();
  await (await fileChooser).setFiles(fileNames.map(getSampleMediaPath));
}
