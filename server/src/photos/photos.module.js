import multipart from '@fastify/multipart';
import { Dependencies, Module } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import { LimitsModule } from '../limits/limits.module.js';
import { PhotosController } from './photos.controller.js';
import { Photos } from './photos.service.js';

@Module({ imports: [LimitsModule], controllers: [PhotosController], providers: [Photos], exports: [Photos] })
@Dependencies(HttpAdapterHost)
export class PhotosModule {
  constructor({ httpAdapter }) {
    httpAdapter.getInstance().register(multipart);
  }
}
