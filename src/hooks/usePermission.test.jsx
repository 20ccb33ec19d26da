import {act, renderHook, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../dev/testing/createFakePlatform';
import {PlatformContext} from '../contexts';
import {usePermission} from './usePermission';

test.each(['granted', 'undetermined'])(
  'follows a change from denied to %s in the system settings',
  async expectedStatus => {
    const platform = createFakePlatform({permissions: {camera: 'denied'}});
    const wrapper = props => <PlatformContext value={platform} {...props} />;
    const {result} = renderHook(() => usePermission('camera'), {wrapper});
    await waitFor(() => expect(result.current.status).toBe('denied'));

    await act(async () => {
      platform.controls.setForeground(false);
      platform.controls.setPermission('camera', expectedStatus);
      platform.controls.setForeground(true);
    });

    expect(result.current.status).toBe(expectedStatus);
  },
);
