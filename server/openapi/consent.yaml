components:
  schemas:
    TextsByLanguage:
      description: A team offers the languages in which its consent text is not empty.
      type: object
      additionalProperties: false
      required: [de, en]
      properties:
        de: {type: string}
        en: {type: string}
    PurposeChannel:
      description: An unsubscribe and the double opt-in concern the purposes of the email channel.
      type: string
      enum: [email, phone, other]
    Purposes:
      description: The optional boxes above the signature pad.
      type: array
      items:
        type: object
        additionalProperties: false
        required: [id, channel, name, texts]
        properties:
          id: {$ref: './common.yaml#/components/schemas/Id'}
          channel: {$ref: '#/components/schemas/PurposeChannel'}
          name: {type: string, description: For the team's screens and exports.}
          texts: {$ref: '#/components/schemas/TextsByLanguage'}
    ShownPurposes:
      description: A signature's boxes as shown and ticked. Without them, it claims no purpose.
      type: array
      items:
        type: object
        required: [id, channel, name, text, isTicked]
        properties:
          id: {$ref: './common.yaml#/components/schemas/Id'}
          channel: {$ref: '#/components/schemas/PurposeChannel'}
          name: {type: string}
          text: {type: string}
          isTicked: {type: boolean}
    WithdrawnPurposeIds:
      description: Null withdraws the whole consent.
      type: array
      nullable: true
      items: {$ref: './common.yaml#/components/schemas/Id'}
    WithdrawnSignatureIds:
      description: The signatures that the device held. A withdrawal also covers all earlier ones.
      type: array
      items: {$ref: './common.yaml#/components/schemas/Id'}
    ConsentWithdrawal:
      type: object
      required: [id, purposeIds, signatureIds, createdBy, createdAt]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        purposeIds: {$ref: '#/components/schemas/WithdrawnPurposeIds'}
        signatureIds: {$ref: '#/components/schemas/WithdrawnSignatureIds'}
        createdBy: {$ref: './leads.yaml#/components/schemas/MemberIndex'}
        createdAt: {type: string, format: date-time}
    ConsentRefusal:
      description: The purposes that a deleted signature declined, with its id, member and time.
      type: object
      required: [id, purposeIds, createdBy, createdAt]
      properties:
        id: {$ref: './common.yaml#/components/schemas/Id'}
        purposeIds: {type: array, items: {$ref: './common.yaml#/components/schemas/Id'}}
        createdBy: {$ref: './leads.yaml#/components/schemas/MemberIndex'}
        createdAt: {type: string, format: date-time}
