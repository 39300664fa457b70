import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { random } from '../random';
import { readOnce, SHARED_FOLDER } from './cache';
import { FileTooLarge, type FileWanted, type HtmlPage, type PickedFile, type TextFile } from './requests';

const A4_POINTS = { width: 595, height: 842 };

/** Mail and print apps read a shared file after the share sheet has closed. */
const SHARE_GRACE_MS = 60_000;

/** Null when the user cancels. */
export async function pickFile({ types, maxBytes }: FileWanted): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync({ type: types, copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  if (copy.size > maxBytes) {
    copy.delete();
    throw new FileTooLarge(maxBytes);
  }
  return { name: picked.name, bytes: await readOnce(copy) };
}

async function share(name: string, mimeType: string, content: string | Uint8Array): Promise<void> {
  const folder = new Directory(Paths.cache, SHARED_FOLDER, random.uuid());
  folder.create({ intermediates: true });
  try {
    // A voyage number such as 24/117 must not become a path.
    const file = new File(folder, name.replace(/[^\w.-]+/g, '-'));
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    setTimeout(() => folder.exists && folder.delete(), SHARE_GRACE_MS);
  }
}

export function saveTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  return share(name, mimeType, text);
}

export async function printPage({ name, html }: HtmlPage): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4_POINTS });
  await share(`${name}.pdf`, 'application/pdf', await readOnce(new File(uri)));
}
