import sharp from 'sharp';

export function picture(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function jpeg(width?: number, height?: number) {
  return picture(width, height).jpeg().toBuffer();
}
