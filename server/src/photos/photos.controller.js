import { Bind, Controller, Dependencies, Get, Post, Req, StreamableFile } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { Viewer } from '../http/access.js';
import { IdParam } from '../http/params.js';
import { Limits } from '../limits/limits.service.js';
import { Photos } from './photos.service.js';
import { withUploadedPhoto } from './upload.js';

const FORM = {
  type: 'object',
  required: ['photo'],
  properties: { photo: { type: 'string', format: 'binary' } },
};

@Controller('api/photos')
@Dependencies(Photos, Limits)
export class PhotosController {
  constructor(photos, limits) {
    this.photos = photos;
    this.limits = limits;
  }

  @Post()
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: FORM })
  @Bind(Viewer(), Req())
  async upload(viewer, request) {
    await this.limits.count('photoUploads', viewer.id);
    return withUploadedPhoto(request, (path) => this.photos.add(viewer.id, path));
  }

  @Get(':id')
  @Bind(Viewer(), IdParam())
  async show(viewer, id) {
    return new StreamableFile(await this.photos.read(viewer, id), { type: 'image/jpeg' });
  }
}
