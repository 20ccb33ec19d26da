// Wraps every team's data key with NEW_MASTER_KEY. Stop the API and the workers first.
import {sequelize} from '../config/database.js';
import {parseNewMasterKey} from '../config/parseConfig.js';
import {rewrapDataKeys} from '../services/teamKeys.js';

const teamCount = await rewrapDataKeys(parseNewMasterKey(process.env));
await sequelize.close();
console.log(`Wrapped ${teamCount} data keys. Set MASTER_KEY to the value of NEW_MASTER_KEY.`);
