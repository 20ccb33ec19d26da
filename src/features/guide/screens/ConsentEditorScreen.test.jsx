import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from '../../../app/testing/userActions';
import {renderEditor} from '../testing/renderEditor';
import ConsentEditorScreen from './ConsentEditorScreen';

test('saves the text with its paragraphs', async () => {
  const {getLastBody} = await renderEditor(ConsentEditorScreen);
  await fillFields({'Consent text': ' I agree.\r\n\r\nI can withdraw. '});
  await pressControl('Save');
  expect(getLastBody()).toEqual({consentTexts: {de: '', en: 'I agree.\n\nI can withdraw.'}});
});

test('refuses an empty text', async () => {
  await renderEditor(ConsentEditorScreen);
  await fillFields({'Consent text': ' '});
  await pressControl('Save');
  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});
