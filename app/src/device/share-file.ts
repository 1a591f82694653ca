import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet with a file. Its bytes are passed on untouched, byte order mark included. */
export async function shareFile(name: string, content: Blob): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(await new Response(content).arrayBuffer());
  await shareAsync(file.uri, { mimeType: content.type.split(';')[0], dialogTitle: name });
}
