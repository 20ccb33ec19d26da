import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {fireEvent, screen} from '@testing-library/react-native';
import {Button, Header, Screen, Text, useUnsavedChangesGuard} from '..';
import {renderComponent} from '../testing/renderComponent';

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Text>List</Text>;
}

function FormScreen({navigation, route}) {
  const {guardSheet, allowLeave} = useUnsavedChangesGuard(route.params.isDirty);
  function saveForm() {
    allowLeave();
    navigation.goBack();
  }
  return (
    <Screen header={<Header title="Form" />}>
      <Button label="Save" onPress={saveForm} />
      {guardSheet}
    </Screen>
  );
}

function renderForm({isDirty}) {
  renderComponent(
    <NavigationContainer
      initialState={{routes: [{name: 'List'}, {name: 'Form', params: {isDirty}}]}}>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form" component={FormScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

test('leaves an unchanged form without a question', () => {
  renderForm({isDirty: false});
  pressButton('Back');
  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('stays on a changed form after "Keep editing"', () => {
  renderForm({isDirty: true});
  pressButton('Back');
  pressButton('Keep editing');
  expect(screen.getByRole('heading', {name: 'Form'})).toBeOnTheScreen();
});

test('leaves a changed form after "Discard"', () => {
  renderForm({isDirty: true});
  pressButton('Back');
  pressButton('Discard');
  expect(screen.getByText('List')).toBeOnTheScreen();
});

test('leaves a changed form without a question after allowLeave', () => {
  renderForm({isDirty: true});
  pressButton('Save');
  expect(screen.getByText('List')).toBeOnTheScreen();
});
