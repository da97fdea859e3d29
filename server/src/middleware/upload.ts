import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { limits, Refusal } from '@linnet/protocol';
import type { Request, Response } from 'express';
import multer, { diskStorage, MulterError } from 'multer';

// On disk, so that memory stays flat however many uploads are under way.
const receiveFile = promisify(
  multer({
    storage: diskStorage({}),
    limits: { fileSize: limits.photoBytes, files: 1, fields: 0 },
  }).single('file'),
);

const MAX_UNDER_WAY = 20;
/** A uid for each upload that is being received or encoded. */
const uploaders: string[] = [];

function noFile(): Refusal {
  return new Refusal('bad_input', 'Send one photo, in a multipart field named “file”');
}

async function receivePath(request: Request, response: Response): Promise<string> {
  await receiveFile(request, response).catch((error: Error) => {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new Refusal('too_large', `A photo can be at most ${limits.photoBytes / 2 ** 20} MB`);
    }
    const isOurDisk = 'path' in error;
    throw isOurDisk ? error : noFile();
  });
  if (!request.file) throw noFile();
  return request.file.path;
}

/** Lends the uploaded file's path to `work`, and removes the file afterwards. */
export async function withUploadedFile<Result>(
  { uid, request, response }: { uid: string; request: Request; response: Response },
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  if (uploaders.filter((uploader) => uploader === uid).length >= MAX_UNDER_WAY) {
    throw new Refusal('too_fast', `At most ${MAX_UNDER_WAY} photos can upload at once`);
  }
  uploaders.push(uid);
  try {
    return await work(await receivePath(request, response));
  } finally {
    uploaders.splice(uploaders.indexOf(uid), 1);
    if (request.file?.path) await rm(request.file.path, { force: true });
  }
}
