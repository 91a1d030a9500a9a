// Prints the dev company as JSON. The optional argument is the integer seed of its ids.
import { generateDevCompany } from './devCompany';

const seedArgument = process.argv[2];
const seed = seedArgument === undefined ? undefined : Number(seedArgument);
if (seed !== undefined && !Number.isInteger(seed)) {
  throw new Error(`seed must be an integer, received "${seedArgument}"`);
}

console.log(JSON.stringify(generateDevCompany({ seed })));
