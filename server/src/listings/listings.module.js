import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { Editing } from './editing.service.js';
import { ListingsController } from './listings.controller.js';
import { Listings } from './listings.service.js';
import { Publishing } from './publishing.service.js';
import { Viewpoints } from './viewpoints.service.js';

@Module({
  imports: [CatalogModule],
  controllers: [ListingsController],
  providers: [Listings, Publishing, Editing, Viewpoints],
  exports: [Listings, Viewpoints],
})
export class ListingsModule {}
