import type { PickedFile, SharedFile } from '@/lib/device/device-adapters';

export async function pickBrowserFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join(',');
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    byteCount: file.size,
    readBytes: () => file.arrayBuffer(),
  };
}

export function downloadFile({ name, mimeType, text }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
