import { Module } from '@nestjs/common';
import { AccountsModule } from '../accounts/accounts.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletion } from './account-deletion.service.js';

@Module({
  imports: [AccountsModule, ListingsModule],
  controllers: [AccountDeletionController],
  providers: [AccountDeletion],
})
export class AccountDeletionModule {}
