import {screen} from '@testing-library/react-native';
import {buildQuestions, COLLEAGUE} from '../../../app/testing/factories';
import {pressControl} from '../../../app/testing/userActions';
import {withLead} from '../../../components';
import {ROUTES} from '../../../navigation/routes';
import {useReportStages} from '../hooks/useReportStages';
import {BUDGET, renderReportScreen} from '../testing/renderReportScreen';
import ReportChecklist from './ReportChecklist';
import ReportFooter from './ReportFooter';

const ChecklistScreen = withLead(function ChecklistHost({lead}) {
  const stages = useReportStages(lead);
  return (
    <>
      <ReportChecklist lead={lead} stages={stages} />
      <ReportFooter lead={lead} stages={stages} />
    </>
  );
});

const renderChecklist = options => renderReportScreen(ChecklistScreen, options);

test.each([
  ['Questions, open: 1 required open', {}],
  ['Rating, open: Not rated', {}],
  ['Rating, done: Score 80', {ratings: [{criterionId: BUDGET.id, stars: 4}]}],
  [
    'Next step, done: Quote · Tom Berger · 27 Apr',
    {nextStep: 'Quote', assigneeId: COLLEAGUE.id, dueDate: '2027-04-27'},
  ],
  ['Consent, open: Not signed', {}],
  ['Material, open: No email address yet', {ocrStatus: 'pending'}],
  ['Material, open: Not sent', {email: 'alex@probe.example'}],
])('shows "%s"', async (name, lead) => {
  await renderChecklist({lead, snapshot: {questions: buildQuestions({required: true})}});
  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('omits and does not count the stages that the team does not use', async () => {
  await renderChecklist({snapshot: {team: {disabledStages: ['consent']}}});
  expect(screen.queryByRole('button', {name: /^(Questions|Consent)/})).not.toBeOnTheScreen();
  expect(screen.getByText('0 of 3 done')).toBeOnTheScreen();
});

test.each([
  ['Start report', ROUTES.REPORT],
  [/^Rating/, ROUTES.REPORT],
  [/^Consent/, ROUTES.SIGNATURE],
  ['Send material', ROUTES.SEND_MATERIAL],
])('%s opens %s', async (label, expectedRoute) => {
  const {getCurrentRoute} = await renderChecklist();
  await pressControl(label);
  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('offers only Send material once every stage is done', async () => {
  const team = {disabledStages: ['consent', 'material']};
  await renderChecklist({lead: {nextStep: 'Quote'}, snapshot: {criteria: [], team}});
  expect(screen.queryByRole('button', {name: /report$/})).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send material'})).toBeOnTheScreen();
});
