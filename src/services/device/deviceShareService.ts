import * as MailComposer from 'expo-mail-composer';
import * as Sharing from 'expo-sharing';

import type { ShareService } from '../services';

export const deviceShareService: ShareService = {
  isSharingAvailable: () => Sharing.isAvailableAsync(),
  shareFile: ({ uri, mimeType, uti, anchor }) => Sharing.shareAsync(uri, { mimeType, UTI: uti, anchor }),
  isEmailAvailable: () => MailComposer.isAvailableAsync(),
  async composeEmail({ subject, body, attachmentUris }) {
    await MailComposer.composeAsync({ subject, body, isHtml: false, attachments: attachmentUris });
  },
};
