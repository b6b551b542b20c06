/** Draws the photo at `uri` upright, with no side above `maxSizePx`. Rejects if it is not an image. */
export async function decodePhoto(
  uri: string,
  maxSizePx = Infinity,
): Promise<HTMLCanvasElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();

  const scale = Math.min(1, maxSizePx / Math.max(image.width, image.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  });
  const context = canvas.getContext('2d')!;
  // JPEG encodes transparent pixels as black, which would hide dark text.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas;
}
