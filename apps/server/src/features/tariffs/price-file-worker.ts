// The entry of the worker process that parses one price file.
import { serveUpload } from '../meter-files/worker-reply.ts';
import { readPriceFile } from './read-price-file.ts';

serveUpload(readPriceFile);
