import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';

// Swagger skips the parameters of a handler that lacks the type metadata which TypeScript would emit.
function declareParameters(app) {
  const controllers = [...app.get(ModulesContainer).values()].flatMap((each) => [
    ...each.controllers.values(),
  ]);
  for (const { prototype } of controllers.map(({ metatype }) => metatype)) {
    for (const name of new MetadataScanner().getAllMethodNames(prototype)) {
      Reflect.defineMetadata(
        'design:paramtypes',
        Array(prototype[name].length).fill(String),
        prototype,
        name,
      );
    }
  }
}

export function serveOpenApi(app) {
  const about = new DocumentBuilder()
    .setTitle('Beehive Seats')
    .addBearerAuth()
    .addSecurityRequirements('bearer');
  const createDocument = () => {
    declareParameters(app);
    return SwaggerModule.createDocument(app, about.build());
  };
  SwaggerModule.setup('api', app, createDocument, {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'api/openapi.json',
  });
}
