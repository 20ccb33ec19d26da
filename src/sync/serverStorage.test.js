import {setUpDevices} from './testing/setUpDevices';

const harness = setUpDevices();
const {startDevice} = harness;

const changeTeam = changes => Object.assign(harness.api.state.snapshot.team, changes);
const countRequests = request => harness.api.requests.filter(entry => entry === request).length;

describe("while the team's storage is full", () => {
  let device, cardImageId;

  beforeEach(async () => {
    changeTeam({isStorageFull: true});
    device = await startDevice();
    ({cardImageId} = await device.scanCard());
    await device.synchronize();
  });

  test('sends the lead and holds its file untried', () => {
    expect(device.getItems()).toMatchObject([{id: cardImageId, status: 'queued', tries: 0}]);
  });

  test('uploads the file once there is room', async () => {
    changeTeam({isStorageFull: false});

    await device.synchronize();

    expect(harness.api.state.filesById.has(cardImageId)).toBe(true);
  });
});

describe('after the server has lost a file', () => {
  let device, cardImageId;

  beforeEach(async () => {
    device = await startDevice();
    ({cardImageId} = await device.scanCard('front of the card'));
    await device.synchronize();
    harness.api.state.filesById.clear();
    harness.api.requests.length = 0;
    changeTeam({mediaMissingAt: '2027-04-05T10:00:00.000Z'});
  });

  test('the device that has it uploads it again', async () => {
    await device.synchronize();

    expect(String(harness.api.state.filesById.get(cardImageId).buffer)).toBe('front of the card');
  });

  test('a device without it uploads nothing', async () => {
    await startDevice({memberIndex: 1});

    expect([countRequests('GET /media/missing'), countRequests('POST /media')]).toEqual([1, 0]);
  });

  test('a device asks for the list once', async () => {
    await device.synchronize();
    await device.synchronize();

    expect(countRequests('GET /media/missing')).toBe(1);
  });
});
