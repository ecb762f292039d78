import {launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from './imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

it('asks for one photo of at most 512 px, in a compatible format', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await imagePicker.pickImage();

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 512,
    maxHeight: 512,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    includeBase64: true,
  });
});

it('returns the bytes of the picked image', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{base64: 'AQID'}]});

  const {status, bytes} = await imagePicker.pickImage();

  expect([status, [...bytes]]).toEqual(['picked', [1, 2, 3]]);
});

it.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'permissionDenied'],
  [{errorCode: 'others'}, 'unreadable'],
  [{errorCode: 'camera_unavailable'}, 'unreadable'],
  [{assets: [{uri: 'file:///a.jpg'}]}, 'unreadable'],
])('maps %j to %s', async (response, status) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await imagePicker.pickImage()).toEqual({status});
});
