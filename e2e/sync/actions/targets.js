// An action's `listTargets(device)` returns what the device's user could apply it to right now.

export function listLeads(isOffered = () => true) {
  return device =>
    device
      .getLeads()
      .filter(lead => isOffered(lead, device.actor))
      .map(lead => ({lead}));
}

export function listRecordTargets(listRecords) {
  return device =>
    device
      .getLeads()
      .flatMap(lead => listRecords(lead, device.actor).map(record => ({lead, record})));
}

export function listLeadPairs(isOffered = () => true) {
  return device =>
    device
      .getLeads()
      .flatMap((lead, index, leads) =>
        leads
          .filter(otherLead => otherLead !== lead && isOffered(lead, otherLead, device.actor))
          .map(otherLead => ({lead, otherLead})),
      );
}
