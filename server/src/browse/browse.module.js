import { Module } from '@nestjs/common';
import { ListingsModule } from '../listings/listings.module.js';
import { Answers } from './answers.service.js';
import { Boards } from './boards.service.js';
import { BrowseController } from './browse.controller.js';
import { Schedules } from './schedules.service.js';
import { SeatFinder } from './seat-finder.service.js';
import { Tallies } from './tallies.service.js';

@Module({
  imports: [ListingsModule],
  controllers: [BrowseController],
  providers: [Answers, Boards, Tallies, Schedules, SeatFinder],
})
export class BrowseModule {}
