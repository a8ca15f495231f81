import type {
  Account,
  AccountChanges,
  CodeVerifyInput,
  DeviceTokenInput,
  SignedIn,
  SocialSignInInput,
} from '@stoopside/contract';
import type { Http } from './http';
import { uploadForm } from './upload';

export class AccountApi {
  constructor(private readonly http: Http) {}

  requestCode(email: string): Promise<void> {
    return this.http.post('/auth/code/request', { email });
  }

  verifyCode(input: CodeVerifyInput): Promise<SignedIn> {
    return this.http.post('/auth/code/verify', input);
  }

  signInWith({
    provider,
    idToken,
    nonce,
    authorizationCode,
  }: SocialSignInInput): Promise<SignedIn> {
    return this.http.post('/auth/social', { provider, idToken, nonce, authorizationCode });
  }

  signOut(): Promise<void> {
    return this.http.delete('/auth/session');
  }

  get(): Promise<Account> {
    return this.http.get('/me');
  }

  change(changes: AccountChanges): Promise<Account> {
    return this.http.patch('/me', changes);
  }

  setPhoto(form: FormData): Promise<Account> {
    return uploadForm(this.http, { method: 'PUT', url: '/me/photo', form });
  }

  removePhoto(): Promise<Account> {
    return this.http.delete('/me/photo');
  }

  registerDevice(input: DeviceTokenInput): Promise<void> {
    return this.http.put('/me/device-token', input);
  }

  delete(): Promise<void> {
    return this.http.delete('/me');
  }
}
