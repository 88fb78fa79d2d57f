import { Module } from '@nestjs/common';
import { CatalogModule } from '../catalog/catalog.module.js';
import { GameEditor } from './catalog/game-editor.service.js';
import { StaffGamesController } from './catalog/games.controller.js';
import { StaffGames } from './catalog/games.service.js';
import { StaffLogController } from './log/staff-log.controller.js';
import { StaffLog } from './log/staff-log.service.js';

@Module({
  imports: [CatalogModule],
  controllers: [StaffGamesController, StaffLogController],
  providers: [GameEditor, StaffGames, StaffLog],
})
export class StaffModule {}
