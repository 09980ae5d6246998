// The entry of the worker process that parses one meter file.
import { serveUpload } from '../meter-files/worker-reply.ts';
import { parseUpload } from './parse-upload.ts';

serveUpload(parseUpload);
