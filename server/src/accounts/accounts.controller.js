import {
  newAccount,
  passwordChange,
  phoneChange,
  phoneCode,
  profileChanges,
} from '@beehive-seats/core/schemas/accounts';
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Ip, Patch, Post, Put } from '@nestjs/common';
import { Public, Viewer } from '../http/access.js';
import { Limits } from '../limits/limits.service.js';
import { Accounts } from './accounts.service.js';
import { Device } from './device.js';
import { Passwords } from './passwords.service.js';
import { Phones } from './phones.service.js';
import { userView } from './user-view.js';

@Controller('api')
@Dependencies(Accounts, Passwords, Phones, Limits)
export class AccountsController {
  constructor(accounts, passwords, phones, limits) {
    this.accounts = accounts;
    this.passwords = passwords;
    this.phones = phones;
    this.limits = limits;
  }

  @Public()
  @Post('accounts')
  @Bind(Body({ schema: newAccount }), Ip(), Device())
  async create(account, address, device) {
    await this.limits.countAddress('signUpsFromAddress', address);
    return this.accounts.create(account, device);
  }

  @Get('me')
  @Bind(Viewer())
  show(viewer) {
    return userView(viewer);
  }

  @Patch('me')
  @Bind(Viewer(), Body({ schema: profileChanges }))
  edit(viewer, changes) {
    return this.accounts.edit(viewer.id, changes);
  }

  @Put('me/password')
  @HttpCode(204)
  @Bind(Viewer(), Body({ schema: passwordChange }))
  changePassword(viewer, change) {
    return this.passwords.change(viewer, change);
  }

  @Post('me/phone')
  @HttpCode(200)
  @Bind(Viewer(), Body({ schema: phoneChange }))
  sendPhoneCode(viewer, change) {
    return this.phones.sendCode(viewer, change);
  }

  @Post('me/phone/verify')
  @HttpCode(200)
  @Bind(Viewer(), Body({ schema: phoneCode }))
  verifyPhone(viewer, { code }) {
    return this.phones.verify(viewer, code);
  }
}
