import { createFunctions } from '@fresh-sheet/functions/createFunctions';
import { getStackAddress } from '../stack/stackAddress';
import { createDevContext } from './devContext';
import { devTowns } from './devTowns';
import { disableKeepAlive } from './disableKeepAlive';

disableKeepAlive();

const { STACK_PORT_OFFSET = '0', STACK_HOST } = process.env;
const address = getStackAddress(Number(STACK_PORT_OFFSET), STACK_HOST);

// The function names are computed, which ES module exports cannot express.
module.exports = { ...createFunctions(createDevContext(address)), devTowns };
