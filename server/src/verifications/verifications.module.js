import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { VerificationsController } from './verifications.controller.js';
import { Verifications } from './verifications.service.js';

@Module({
  imports: [CatalogModule, PhotosModule],
  controllers: [VerificationsController],
  providers: [Verifications],
})
export class VerificationsModule {}
