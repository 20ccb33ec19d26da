import {useSyncExternalStore} from 'react';
import {createRoot} from 'react-dom/client';
import {getDeviceSetting, setDeviceSetting, subscribeToDeviceSettings} from './deviceSettings';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

function SettingSelect({name, label, options}) {
  const value = useSyncExternalStore(subscribeToDeviceSettings, () => getDeviceSetting(name));
  return (
    <label>
      {label}
      <select value={value} onChange={event => setDeviceSetting(name, event.target.value)}>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

function Desktop() {
  return (
    <main className="desktop">
      <iframe title="Fairjot" src={window.location.href} width={390} height={844} />
      <aside>
        <h1>Fairjot preview</h1>
        <SettingSelect name="network" label="Network" options={['online', 'offline']} />
        <SettingSelect name="appState" label="App" options={['foreground', 'background']} />
        <SettingSelect name="camera" label="Camera" options={PERMISSION_STATUSES} />
        <SettingSelect name="microphone" label="Microphone" options={PERMISSION_STATUSES} />
        <SettingSelect name="photos" label="Photos" options={PERMISSION_STATUSES} />
        <p>
          Language and dark mode follow the browser. Each browser profile or private window is one
          phone. <a href="?tablet">Open as a tablet</a>
        </p>
      </aside>
    </main>
  );
}

createRoot(document.getElementById('root')).render(<Desktop />);
