import { SetMetadata, createParamDecorator } from '@nestjs/common';

// A route needs a session unless it, or its controller, says otherwise.
export const ACCESS = Symbol('access');
export const Public = () => SetMetadata(ACCESS, 'public');
export const StaffOnly = () => SetMetadata(ACCESS, 'staff');

/** The signed-in user's row with their `sessionId`, or null for a guest. */
export const Viewer = createParamDecorator((_, context) => context.switchToHttp().getRequest().viewer);
