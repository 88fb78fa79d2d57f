import { Module } from '@nestjs/common';
import { PlatformModule } from './platform/platform.module.js';

@Module({
  imports: [],
})
export class AppModule {
  static using(services) {
    return { module: AppModule, imports: [PlatformModule.using(services)] };
  }
}
