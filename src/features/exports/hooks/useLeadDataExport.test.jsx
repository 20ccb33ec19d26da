import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {buildLead} from '../../../app/testing/factories';
import {renderScreen} from '../../../app/testing/renderScreen';
import {Button} from '../../../design-system';
import {listRequests, mockExportServer} from '../testing/mockExportServer';
import {useLeadDataExport} from './useLeadDataExport';

const lead = buildLead();

function LeadMenu() {
  const {startExport, exportSheet} = useLeadDataExport(lead);
  return (
    <>
      <Button label="Export data" onPress={startExport} />
      {exportSheet}
    </>
  );
}

test("requests the lead's data and shares the file", async () => {
  const {http, platform} = await renderScreen(LeadMenu, {leads: [lead]});
  mockExportServer(http);

  fireEvent.press(screen.getByRole('button', {name: 'Export data'}));
  fireEvent.press(await screen.findByRole('button', {name: 'Create PDF'}));

  await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalled());
  expect(listRequests(http, 'POST')).toMatchObject([
    {url: `/leads/${lead.id}/export`, body: {language: 'en'}},
  ]);
});
