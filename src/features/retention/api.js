/** @returns {Promise<import('../../api/schema').components['schemas']['RetentionStatus']>} */
export async function loadRetentionStatus(api) {
  return (await api.get('/retention')).data;
}
