// The entry of the worker thread, which parses one upload and exits.
import { workerData } from 'node:worker_threads';
import { postWorkerReply } from '../meter-files/worker-reply.ts';
import { parseUpload, type Upload } from './parse-upload.ts';

await postWorkerReply(parseUpload(workerData as Upload));
