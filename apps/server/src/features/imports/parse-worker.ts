// The entry of the worker process that parses one meter file.
import { serveWorkerRequest } from '../../runtime/worker-reply.ts';
import { parseUpload } from './parse-upload.ts';

serveWorkerRequest(parseUpload);
