import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { limits, Refusal } from '@linnet/protocol';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';

// On disk, so that memory stays flat however many uploads are under way.
const receiveFile = promisify(
  multer({
    storage: diskStorage({}),
    limits: { fileSize: limits.photoBytes, files: 1, fields: 8, fieldSize: 1000 },
  }).single('file'),
);

function noFile(): Refusal {
  return new Refusal('bad_input', 'Send one photo, in a multipart field named “file”');
}

/** Lends the uploaded file's path to `work`, and removes the file afterwards. */
export async function withUploadedFile<Result>(
  request: Request,
  response: Response,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  await receiveFile(request, response).catch((error: Error) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new Refusal('too_large', `A photo can be at most ${limits.photoBytes / 2 ** 20} MB`);
    }
    const isOurDisk = 'path' in error;
    throw isOurDisk ? error : noFile();
  });
  if (!request.file) throw noFile();

  try {
    return await work(request.file.path);
  } finally {
    await rm(request.file.path, { force: true });
  }
}
