import { Module } from '@nestjs/common';
import { AccountsModule } from './accounts/accounts.module.js';
import { PhotosModule } from './photos/photos.module.js';
import { PlatformModule } from './platform/platform.module.js';

@Module({
  imports: [AccountsModule, PhotosModule],
})
export class AppModule {
  static using(services) {
    return { module: AppModule, imports: [PlatformModule.using(services)] };
  }
}
