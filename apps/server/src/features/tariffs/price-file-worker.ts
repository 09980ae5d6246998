// The entry of the worker thread, which parses one price file and exits.
import { workerData } from 'node:worker_threads';
import { postWorkerReply } from '../meter-files/worker-reply.ts';
import { readPriceFile, type PriceFileUpload } from './read-price-file.ts';

await postWorkerReply(readPriceFile(workerData as PriceFileUpload));
