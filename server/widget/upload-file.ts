import { createVisitorUpload } from './generated/index.ts';

interface UploadOptions {
  token: string;
  storageKey: string;
  signal: AbortSignal;
  onProgress: (percent: number) => void;
}

// fetch() cannot report upload progress.
function putFile(url: string, file: File, { signal, onProgress }: UploadOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.addEventListener('progress', ({ loaded, total }) => onProgress(Math.floor((loaded / total) * 100)));
    request.addEventListener('loadend', () => {
      if (request.status === 204) resolve();
      else reject(new Error(`The upload ended with status ${request.status}.`));
    });
    signal.addEventListener('abort', () => request.abort());
    request.open('PUT', url);
    request.send(file);
  });
}

export async function uploadFile(file: File, options: UploadOptions): Promise<void> {
  const body = { id: options.storageKey, name: file.name, mime: file.type, sizeBytes: file.size };
  const { target } = (await createVisitorUpload({ auth: options.token, body })).data;
  options.signal.throwIfAborted();
  if (target) await putFile(target.url, file, options);
}
