import {createContext} from 'react';

/** `{leadId, selectLead}` while a lead opens beside its list, and otherwise null. */
export const LeadSelectionContext = createContext(null);
