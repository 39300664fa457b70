import { getDocumentAsync } from 'expo-document-picker';
import { FileTooLarge, type FileWanted, type HtmlPage, type PickedFile, type TextFile } from './requests';

const READ_GRACE_MS = 60_000;
const PRINT_FRAME = 'print-frame';

/** Null when the user cancels. */
export async function pickFile({ types, maxBytes }: FileWanted): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!picked?.file) return null;
  URL.revokeObjectURL(picked.uri);
  if (picked.file.size > maxBytes) throw new FileTooLarge(maxBytes);
  return { name: picked.name, bytes: new Uint8Array(await picked.file.arrayBuffer()) };
}

export async function saveTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), READ_GRACE_MS);
}

// Not expo-print, which in a browser ignores the HTML and prints the app.
export async function printPage({ name, html }: HtmlPage): Promise<void> {
  document.getElementById(PRINT_FRAME)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME,
    title: name,
    srcdoc: html,
  });
  // No scripts, whatever a note in the page says.
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  // Mobile browsers report the end of printing while they are still reading the page.
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove(), READ_GRACE_MS));
  frame.contentWindow?.print();
}
