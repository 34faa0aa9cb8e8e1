import type { AppPage } from './open-app';

/** Presses the button `buttonName`, and answers the file picker that it opens. */
export async function chooseFile(app: AppPage, buttonName: string, fileName: string, text: string): Promise<void> {
  const [fileChooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.press('button', buttonName)]);
  await fileChooser.setFiles({ name: fileName, mimeType: 'text/plain', buffer: Buffer.from(text) });
}
