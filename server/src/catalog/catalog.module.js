import { Module } from '@nestjs/common';
import { CatalogController } from './catalog.controller.js';
import { Catalog } from './catalog.service.js';

@Module({ controllers: [CatalogController], providers: [Catalog], exports: [Catalog] })
export class CatalogModule {}
