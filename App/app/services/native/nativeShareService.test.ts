import Share from 'react-native-share';

import { nativeShareService } from './nativeShareService';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares a file without failing on dismissal', async () => {
  await nativeShareService.shareFile({ uri: 'file:///cache/a.csv', mimeType: 'text/csv' });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/a.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});
