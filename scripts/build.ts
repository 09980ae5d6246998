import { bundleHub, bundleServer } from './bundle.ts';
import { exportWeb } from './export-web.ts';

console.log(`Server:  ${await bundleServer()}`);
console.log(`Hub:     ${await bundleHub()}`);
console.log(`Web app: ${await exportWeb()}`);
