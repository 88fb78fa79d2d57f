import { Bind, Controller, Delete, Dependencies, HttpCode } from '@nestjs/common';
import { Viewer } from '../http/access.js';
import { AccountDeletion } from './account-deletion.service.js';

@Controller('api/me')
@Dependencies(AccountDeletion)
export class AccountDeletionController {
  constructor(deletion) {
    this.deletion = deletion;
  }

  @Delete()
  @HttpCode(204)
  @Bind(Viewer())
  delete(viewer) {
    return this.deletion.delete(viewer.id);
  }
}
