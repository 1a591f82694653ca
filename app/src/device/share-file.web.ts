const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** A browser downloads the file instead. */
export async function shareFile(name: string, content: Blob): Promise<void> {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}
