import type { EmailRequest, ShareRequest, ShareService } from '@/services/services';

export class FakeShareService implements ShareService {
  isAvailable = true;
  readonly shareRequests: ShareRequest[] = [];
  readonly emailRequests: EmailRequest[] = [];

  async isSharingAvailable(): Promise<boolean> {
    return this.isAvailable;
  }

  async shareFile(request: ShareRequest): Promise<void> {
    this.shareRequests.push(request);
  }

  async isEmailAvailable(): Promise<boolean> {
    return this.isAvailable;
  }

  async composeEmail(request: EmailRequest): Promise<void> {
    this.emailRequests.push(request);
  }
}
