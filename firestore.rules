rules_version = '2';

// Anything that is not matched here is closed to devices: employeeDayTotals, tagNumberIndex,
// processedMutations and notifications. Cloud Functions and the import command bypass these rules.
// Rules cannot loop, so the functions validate what is inside lists. Limits mirror src/domain/limits.ts.
service cloud.firestore {
  match /databases/{database}/documents/companies/{companyId} {
    function getData(collection, id) {
      return get(/databases/$(database)/documents/companies/$(companyId)/$(collection)/$(id)).data;
    }

    // Only the company comes from the token. The user's document has the rest, so revocation is immediate.
    function getUser() {
      return getData('users', request.auth.uid);
    }

    function hasCompanyClaim() {
      return request.auth != null && request.auth.token.get('companyId', null) == companyId;
    }

    function isMember() {
      return hasCompanyClaim() && getUser().active == true;
    }

    function isFieldUser() {
      return getUser().roles.hasAny(['foreman', 'supervisor']);
    }

    function hasJobAccess(jobId) {
      return jobId in getUser().jobIds;
    }

    function hasSiteAccess(siteId) {
      return siteId in getUser().siteIds;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}');
    }

    function isStringWithin(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isListWithin(value, maxLength) {
      return value is list && value.size() <= maxLength;
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    // Pulls page by updatedAt, so a device's own time could hide a document from them.
    function isStamped(data, id) {
      return isId(id) && data.id == id && data.updatedAt == request.time;
    }

    allow get: if isMember();

    match /users/{userId} {
      // A deactivated user's device reads this to learn that it must delete its downloaded data.
      allow get: if hasCompanyClaim() && userId == request.auth.uid;
    }

    match /employees/{employeeId} {
      allow read: if isMember();
    }

    match /checklistTemplates/{templateId} {
      allow read: if isMember();
    }

    match /jobs/{jobId} {
      allow get: if isMember() && hasJobAccess(jobId);
    }

    match /tasks/{taskId} {
      allow read: if isMember() && hasJobAccess(resource.data.jobId);
    }

    match /costCodes/{costCodeId} {
      allow read: if isMember() && hasJobAccess(resource.data.jobId);
    }

    match /sites/{siteId} {
      allow get: if isMember() && hasSiteAccess(siteId);
    }

    match /tags/{tagId} {
      allow get: if isMember() && resource == null;
      allow read: if isMember() && hasSiteAccess(resource.data.siteId);
    }

    match /tagEvents/{eventId} {
      allow read: if isMember() && hasSiteAccess(resource.data.siteId);
    }

    match /timesheets/{timesheetId} {
      // The fields of timesheetUploadSchema, and updatedAt.
      function getUploadKeys() {
        return [
          'id', 'formatVersion', 'foremanId', 'foremanName', 'status', 'isDeleted', 'version', 'mutationId',
          'createdAt', 'submittedAt', 'updatedAt', 'jobId', 'jobCode', 'jobName', 'date', 'taskId', 'taskName',
          'poNumber', 'workOrder', 'crew', 'columns', 'laborLines', 'extras', 'signatures',
          'reportedProblems', 'touchedTags'
        ];
      }

      function canRead(sheet) {
        return sheet.foremanId == request.auth.uid
          || (sheet.isAccepted == true
            && getUser().roles.hasAny(['supervisor', 'approver'])
            && hasJobAccess(sheet.jobId));
      }

      function hasValidEnvelope(sheet) {
        return isStamped(sheet, timesheetId)
          && sheet.formatVersion == 1
          && sheet.foremanId == request.auth.uid
          && sheet.foremanName == getUser().name
          && sheet.version is int && sheet.version >= 1 && sheet.version <= 1000000000
          && isStringWithin(sheet.mutationId, 128)
          && sheet.createdAt is number
          && (sheet.submittedAt == null || (sheet.submittedAt >= 0 && sheet.submittedAt < 100000000000000))
          && sheet.isDeleted is bool
          && (sheet.status == 'draft' || (sheet.status == 'queued' && !sheet.isDeleted));
      }

      function isWithinLimits(sheet) {
        return isStringWithin(sheet.jobId, 128)
          && isStringWithin(sheet.jobCode, 120)
          && isStringWithin(sheet.date, 10)
          && isListWithin(sheet.crew, 100)
          && isListWithin(sheet.columns, 100)
          && isListWithin(sheet.laborLines, 1000)
          && isListWithin(sheet.extras, 100)
          && isListWithin(sheet.signatures, 101)
          && isListWithin(sheet.reportedProblems, 303)
          && isListWithin(sheet.touchedTags, 100);
      }

      // A draft can be deleted even after its foreman has lost the job or the role.
      function isValidUpload(sheet) {
        return hasValidEnvelope(sheet)
          && isWithinLimits(sheet)
          && (sheet.isDeleted || (isFieldUser() && hasJobAccess(sheet.jobId)));
      }

      function isValidChange(before, after) {
        return before.foremanId == request.auth.uid
          && !before.isDeleted
          && (before.status == 'draft' || (before.status == 'sent_back' && after.status == 'queued'))
          && after.version == before.version + 1
          && (after.jobId == before.jobId || !before.get('isAccepted', false))
          && after.keys().hasAll(getUploadKeys())
          && after.diff(before).affectedKeys().hasOnly(getUploadKeys());
      }

      // An upload's transaction reads the document first, and the first upload finds none.
      allow get: if isMember() && resource == null;
      allow read: if isMember() && canRead(resource.data);
      // Any version can create the document, because the earlier uploads may have been lost.
      allow create: if isMember()
        && hasExactKeys(request.resource.data, getUploadKeys())
        && isValidUpload(request.resource.data);
      allow update: if isMember()
        && isValidChange(resource.data, request.resource.data)
        && isValidUpload(request.resource.data);

      match /revisions/{revisionId} {
        allow read: if isMember() && canRead(getData('timesheets', timesheetId));
      }
    }

    match /inspections/{inspectionId} {
      // The fields of inspectionUploadSchema, and updatedAt.
      function getUploadKeys() {
        return [
          'id', 'formatVersion', 'mutationId', 'siteId', 'tagId', 'tagNumber', 'scaffoldType', 'size',
          'description', 'configurationId', 'clearedFailureIds', 'inspectorId', 'inspectorName',
          'inspectorPosition', 'locale', 'startedAt', 'submittedAt', 'lat', 'lng', 'accuracyM',
          'locationSource', 'result', 'items', 'photoIds', 'actionTaken', 'furtherAction', 'signatures',
          'updatedAt'
        ];
      }

      function isValidUpload(inspection) {
        return hasExactKeys(inspection, getUploadKeys())
          && isStamped(inspection, inspectionId)
          && inspection.formatVersion == 1
          && inspection.inspectorId == request.auth.uid
          && inspection.inspectorName == getUser().name
          && isListWithin(inspection.items, 200) && inspection.items.size() > 0
          && isListWithin(inspection.signatures, 2) && inspection.signatures.size() > 0
          && isListWithin(inspection.photoIds, 1000)
          && isListWithin(inspection.clearedFailureIds, 200)
          && hasSiteAccess(inspection.siteId)
          && isId(inspection.tagId)
          && getData('tags', inspection.tagId).siteId == inspection.siteId;
      }

      allow get: if isMember() && (resource == null || resource.data.inspectorId == request.auth.uid);
      allow read: if isMember() && hasSiteAccess(resource.data.siteId);
      allow create: if isMember() && isFieldUser() && isValidUpload(request.resource.data);
    }

    match /photos/{photoId} {
      function isListedBy(photo, inspection) {
        return inspection.inspectorId == photo.inspectorId
          && inspection.siteId == photo.siteId
          && photoId in inspection.photoIds;
      }

      function isValidLink(photo) {
        return hasExactKeys(photo, ['id', 'inspectionId', 'siteId', 'inspectorId', 'remoteRef', 'updatedAt'])
          && isStamped(photo, photoId)
          && photo.inspectorId == request.auth.uid
          && hasSiteAccess(photo.siteId)
          && isId(photo.inspectionId)
          // The same key as getPhotoKey in src/domain/media.ts.
          && photo.remoteRef
            == 'companies/' + companyId + '/inspections/' + photo.inspectionId + '/photos/' + photoId + '.jpg'
          && isListedBy(photo, getData('inspections', photo.inspectionId));
      }

      allow get: if isMember() && (resource == null || resource.data.inspectorId == request.auth.uid);
      allow read: if isMember() && hasSiteAccess(resource.data.siteId);
      allow create: if isMember() && isValidLink(request.resource.data);
    }

    match /pushTokens/{tokenId} {
      function isMissingOrOwn() {
        return resource == null || resource.data.userId == request.auth.uid;
      }

      function isValidToken(token) {
        return hasExactKeys(token, ['id', 'userId', 'token', 'platform', 'locale', 'updatedAt'])
          && isStamped(token, tokenId)
          && token.userId == request.auth.uid
          && isStringWithin(token.token, 4096) && token.token.size() > 0
          && token.platform in ['ios', 'android']
          && token.locale in ['en', 'es'];
      }

      allow create, update: if isMember() && isMissingOrOwn() && isValidToken(request.resource.data);
      allow delete: if isMember() && isMissingOrOwn();
    }
  }
}
