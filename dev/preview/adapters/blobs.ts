export async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  return response.blob();
}

/** Encodes the canvas and returns an object URL, the browser's equivalent of a temporary file. */
export async function encodeCanvas(canvas: OffscreenCanvas, mimeType: string): Promise<string> {
  return URL.createObjectURL(await canvas.convertToBlob({ type: mimeType, quality: 0.85 }));
}

export function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('readAsDataURL failed', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}
