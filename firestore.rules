rules_version = '2';

// Clients write only their own `operations`. Cloud Functions write every other collection.
service cloud.firestore {
  match /databases/{database}/documents {
    // An ID token stays valid for an hour, so access depends on the live user and device.
    function getUser() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isOnBoundDevice() {
      let token = request.auth.token;
      let device = get(/databases/$(database)/documents/devices/$(token.deviceDocumentId)).data;
      return device.status == 'active'
        && device.delegateId == request.auth.uid
        && device.installationIds[request.auth.uid] == token.installationId;
    }

    function isActiveIn(user, companyId) {
      return user.active && user.companyId == companyId;
    }

    function hasRole(companyId, roles) {
      let user = getUser();
      return isActiveIn(user, companyId) && user.role in roles;
    }

    function isOfficeUser(companyId) {
      return hasRole(companyId, ['admin', 'supervisor']);
    }

    function isBoundDelegate(companyId) {
      return hasRole(companyId, ['delegate']) && isOnBoundDevice();
    }

    function isMember(companyId) {
      return isOfficeUser(companyId) || isBoundDelegate(companyId);
    }

    function canReadDelegateRecord() {
      return isOfficeUser(resource.data.companyId)
        || (resource.data.delegateId == request.auth.uid && isBoundDelegate(resource.data.companyId));
    }

    match /operations/{operationId} {
      function isOwner(operation) {
        return operation.ownerUid == request.auth.uid && isBoundDelegate(operation.companyId);
      }

      // `content` is validated when it is posted, so an invalid operation cannot block the queue.
      function isValidEnvelope(operation) {
        return operation.keys().hasOnly(['id', 'companyId', 'ownerUid', 'installationId', 'sequence', 'content'])
          && operation.id == operationId
          && operationId.matches('[A-Za-z0-9-]{1,128}')
          && operation.installationId == request.auth.token.installationId
          && operation.sequence is int
          && operation.sequence > 0
          && operation.content is string;
      }

      allow read: if isOwner(resource.data);
      allow create: if isValidEnvelope(request.resource.data) && isOwner(request.resource.data);
      // A retried upload overwrites the document with identical content.
      allow update: if request.resource.data == resource.data && isOwner(resource.data);
    }

    match /companies/{companyId} {
      allow get: if isMember(companyId);
    }

    match /users/{userId} {
      allow get: if userId == request.auth.uid && resource.data.active;
      allow read: if isOfficeUser(resource.data.companyId);
    }

    match /products/{id} {
      allow read: if isMember(resource.data.companyId);
    }

    match /posClasses/{id} {
      allow read: if isMember(resource.data.companyId);
    }

    match /customers/{id} {
      allow read: if isMember(resource.data.companyId);
    }

    match /devices/{id} {
      allow read: if hasRole(resource.data.companyId, ['admin']);
    }

    match /installations/{id} {
      allow read: if hasRole(resource.data.companyId, ['admin']);
    }

    match /routes/{id} {
      allow read: if isOfficeUser(resource.data.companyId);
    }

    match /reviewFlags/{id} {
      allow read: if isOfficeUser(resource.data.companyId);
    }

    match /tours/{id} {
      allow read: if canReadDelegateRecord();
    }

    match /invoices/{id} {
      allow read: if canReadDelegateRecord();
    }

    match /payments/{id} {
      allow read: if canReadDelegateRecord();
    }

    match /creditNotes/{id} {
      allow read: if canReadDelegateRecord();
    }

    match /vans/{id} {
      allow read: if canReadDelegateRecord();
    }

    match /stockMovements/{id} {
      allow read: if canReadDelegateRecord();
    }

    match /settlements/{id} {
      allow read: if canReadDelegateRecord();
    }

    match /openingBalances/{id} {
      allow read: if isOfficeUser(resource.data.companyId);
    }

    match /rejections/{id} {
      allow read: if canReadDelegateRecord();
    }
  }
}
