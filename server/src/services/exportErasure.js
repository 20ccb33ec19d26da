/** Called by the lead writer, inside its transaction, for erased, purged and merged-away leads. */
export async function deleteExportsOfLeads({teamId: _teamId, tombstones: _tombstones}) {}
