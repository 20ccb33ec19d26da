import {chooseCrm, downloadCrmExport} from '../../support/crm.js';
import {requestExport} from '../../support/exports.js';
import {saveLead} from '../../support/leads.js';

async function createExportPath({admin, event}) {
  const {body} = await requestExport(admin, event).expect(202);
  return `/exports/${body.id}`;
}

async function createDeliveryPath({admin, event, marker}) {
  await chooseCrm(admin);
  await saveLead(admin, event, {lastName: marker, company: 'Nordwerk', isReviewed: true});
  const {id} = await downloadCrmExport(admin, event);
  return `/crm-exports/${id}/delivery`;
}

export default {
  createEventExport({event}) {
    const body = {eventId: event.id, format: 'csv', filter: 'all', language: 'en'};
    return {send: api => api.post('/exports').send(body)};
  },
  async createLeadExport({member, event, marker}) {
    const lead = await saveLead(member, event, {lastName: marker});
    return {send: api => api.post(`/leads/${lead.id}/export`).send({language: 'en'})};
  },
  async createContactExport({member, event, marker}) {
    const lead = await saveLead(member, event, {lastName: marker});
    return {send: api => api.post('/contact-exports').send({leadIds: [lead.id], language: 'en'})};
  },
  async previewCrmExport({admin, event}) {
    await chooseCrm(admin);
    const body = {eventId: event.id, filter: 'all', language: 'en'};
    return {send: api => api.post('/crm-preview').send(body)};
  },
  async confirmCrmExport(context) {
    const path = await createDeliveryPath(context);
    return {send: api => api.put(path)};
  },
  async cancelCrmExport(context) {
    const path = await createDeliveryPath(context);
    return {send: api => api.delete(path)};
  },
  async getLeadCrmStatus({member, event, marker}) {
    const lead = await saveLead(member, event, {lastName: marker});
    return {send: api => api.get(`/leads/${lead.id}/crm-status`)};
  },
  async getExport(context) {
    const path = await createExportPath(context);
    return {send: api => api.get(path)};
  },
  async deleteExport(context) {
    const path = await createExportPath(context);
    return {send: api => api.delete(path)};
  },
};
