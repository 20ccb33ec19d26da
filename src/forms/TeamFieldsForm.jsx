import isEqual from 'fast-deep-equal';
import {selectTeam} from '../sync';
import TeamSettingsForm from './TeamSettingsForm';

/** @returns {{body: import('../api/schema').operations['updateTeam']['requestBody']['content']['application/json']}} */
function createRequest(values, savedValues) {
  const changes = Object.entries(values).filter(
    ([field, value]) => !isEqual(value, savedValues[field]),
  );
  return {method: 'patch', url: '/team', body: Object.fromEntries(changes)};
}

/** A `TeamSettingsForm` for the properties of the team that `fieldLabels` names. */
export default function TeamFieldsForm({fieldLabels, formatValue = (_, value) => value, ...props}) {
  const selectValues = state =>
    Object.fromEntries(Object.keys(fieldLabels).map(field => [field, selectTeam(state)[field]]));
  return (
    <TeamSettingsForm
      areFieldsIndependent
      selectValues={selectValues}
      describeValue={(field, value) => ({
        label: fieldLabels[field],
        text: formatValue(field, value),
      })}
      createRequest={createRequest}
      {...props}
    />
  );
}
