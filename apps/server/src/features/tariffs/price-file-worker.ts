// The entry of the worker process that parses one price file.
import { serveWorkerRequest } from '../../runtime/worker-reply.ts';
import { readPriceFile } from './read-price-file.ts';

serveWorkerRequest(readPriceFile);
